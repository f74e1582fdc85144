import type { vehicles as english } from '../en/vehicles';
import type { Translation } from '../translation';

export const vehicles: Translation<typeof english> = {
  preset: {
    bmwX7: 'BMW X7 xDrive40i',
    cityCar: 'Citycar',
    hatchback: 'Compatta',
    estate: 'Familiare',
    suv: 'SUV',
    pickup: 'Pick-up',
    van: 'Furgone',
    campervan: 'Camper van',
    motorhome: 'Camper',
  },
  source: {
    manufacturer: 'Dati del costruttore',
    approximate: 'Circa',
    custom: 'Su misura',
  },
  size: 'Largo {{width}} · alto {{height}}',
  chipLabel: 'Veicolo: {{name}}, {{detail}}',
  setup: {
    question: 'Che cosa guidi?',
    presets: 'O scegli il più simile',
    customDetail: 'Le tue misure',
    reassurance: 'Niente account né pubblicità. Puoi cambiarlo poi.',
    continue: 'Continua',
  },
  list: {
    title: 'Veicoli',
    add: 'Aggiungi veicolo',
    edit: 'Modifica {{name}}',
    active: 'Attivo',
    presets: 'Modelli',
  },
  dimension: {
    widthMirrorsM: {
      shortLabel: 'Larghezza',
      label: 'Larghezza con specchietti',
      hint: 'Da {{min}} a {{max}} m',
      outOfRange: 'Inserisci una larghezza tra {{min}} e {{max}} m.',
    },
    heightM: {
      shortLabel: 'Altezza',
      label: 'Altezza',
      hint: 'Da {{min}} a {{max}} m, carico incluso',
      outOfRange: 'Inserisci un’altezza tra {{min}} e {{max}} m.',
    },
    weightT: {
      shortLabel: 'Peso',
      label: 'Peso',
      hint: 'Da {{min}} a {{max}} t, a pieno carico',
      outOfRange: 'Inserisci un peso tra {{min}} e {{max}} t.',
    },
    turningCircleM: {
      shortLabel: 'Sterzata',
      label: 'Diametro di sterzata',
      hint: 'Da {{min}} a {{max}} m, tra marciapiedi',
      outOfRange: 'Inserisci un diametro tra {{min}} e {{max}} m.',
    },
  },
  form: {
    addTitle: 'Veicolo su misura',
    editTitle: 'Modifica veicolo',
    diagram:
      'Misura la larghezza da specchietto a specchietto, l’altezza da terra e il diametro del cerchio di sterzata.',
    mirrorToMirror: 'Con specchietti',
    name: 'Nome',
    defaultName: 'Il mio veicolo',
    nameTooLong: 'Usa un nome di {{max}} caratteri al massimo.',
    dimensions: 'Misure e peso',
    presetNote: 'Se cambi un valore, il veicolo diventa su misura.',
    notANumber: 'Inserisci un numero, ad esempio {{example}}.',
    wrongUnit: {
      cm: 'Usa i metri, non i centimetri. Intendevi {{suggestion}}\u00a0m?',
      mm: 'Usa i metri, non i millimetri. Intendevi {{suggestion}}\u00a0m?',
      kg: 'Usa le tonnellate, non i chilogrammi. Intendevi {{suggestion}}\u00a0t?',
    },
    save: 'Salva veicolo',
    delete: 'Elimina veicolo',
    deleteTitle: 'Eliminare {{name}}?',
    deleteText:
      'Le sue misure saranno rimosse dal telefono. <b>L’operazione è irreversibile.</b>',
    lastVehicle:
      'È il tuo unico veicolo. Aggiungine un altro prima di eliminarlo.',
  },
};
