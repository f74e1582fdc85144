import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'Impostazioni',
  preferences: {
    title: 'Preferenze',
    roads: 'Strade',
    avoidNarrow: {
      title: 'Evita strade strette',
      subtitle: 'Poco spazio per gli specchietti',
    },
    avoidUnpaved: {
      title: 'Evita strade sterrate',
      subtitle: 'Ghiaia e terra battuta',
    },
    avoidDifficultTurns: {
      title: 'Evita curve difficili',
      subtitle: 'Tornanti e curve strette',
    },
    avoidSteep: {
      title: 'Evita strade ripide',
      subtitle: 'Pendenze oltre il 12%',
    },
    preferMain: {
      title: 'Preferisci le principali',
      subtitle: 'Meno strade secondarie',
    },
    limitsNote:
      'I limiti di larghezza, altezza e peso valgono sempre. Ogni modifica aggiorna i percorsi aperti.',
  },
  extraTime: {
    title: 'Tempo in più per il comfort',
    accept: 'Accetta fino a',
    longer: '{{minutes}} min in più',
    minutes: '{{minutes}} min',
    less: 'Meno tempo',
    more: 'Più tempo',
    example:
      'Se il più veloce dura {{fastest}} min, Comfort sceglie il percorso più facile che dura <b>al massimo {{limit}} min</b>.',
  },
  coverage: {
    title: 'Dati stradali dettagliati',
    countTitle_one: 'Dati stradali dettagliati: {{count}} città',
    countTitle_other: 'Dati stradali dettagliati: {{count}} città',
    footer:
      'Altrove Largo calcola comunque i percorsi, con l’avviso “Dati incerti”.',
    sampleFooter:
      'Queste città hanno strade di esempio, non adatte alla guida. Altrove i dati sono incerti.',
    showOnMap: 'Mostra la città sulla mappa',
    loading: 'Caricamento delle città',
    offline: {
      title: 'Sei offline',
      text: 'Riconnettiti per vedere le città coperte.',
    },
    failed: { title: 'Città non caricate', text: 'Il server non risponde.' },
    empty: {
      title: 'Ancora nessuna città',
      text: 'Compariranno qui appena le aggiungiamo.',
    },
  },
  privacy: {
    title: 'Privacy',
    share: 'Condividi dati anonimi',
    shareDetail: 'Segnalazioni e orari dei viaggi',
    noteTitle: 'Né account né tracciamento',
    note: 'Largo non raccoglie nome, e-mail o identificativi pubblicitari. Ricerche, percorsi e misure del veicolo arrivano al nostro server senza alcun ID. Mapbox e le mappe del telefono (Mappe di Apple o Google Maps) vedono l’area sullo schermo.',
    queued_one: '{{count}} segnalazione è in attesa di invio.',
    queued_other: '{{count}} segnalazioni sono in attesa di invio.',
    failed_one: 'Il server non ha accettato {{count}} segnalazione.',
    failed_other: 'Il server non ha accettato {{count}} segnalazioni.',
  },
  deletion: {
    label: 'Elimina tutti i miei dati',
    footer: 'Rimuove tutto dal telefono e dal nostro server.',
    pending:
      'La tua ultima richiesta non è ancora arrivata al server. Largo continua a provare.',
    dialogTitle: 'Eliminare tutti i tuoi dati?',
    dialogText:
      'Elimineremo dal telefono veicoli, luoghi, viaggi, segnalazioni e preferenze, e dal nostro server tutto ciò che hai condiviso. <b>L’operazione è irreversibile.</b>',
    failed: 'Nessun dato eliminato. Controlla lo spazio libero e riprova.',
  },
  about: {
    title: 'Informazioni',
    creditsTitle: 'Fonti dei dati',
    credits:
      'Strade ©\u00a0contributori di OpenStreetMap, con licenza ODbL. Mappa ©\u00a0Mapbox. Altimetria: produced using Copernicus WorldDEM-30 ©\u00a0DLR e.V. 2010-2014 and ©\u00a0Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved.',
    datasetDate: 'Aggiornamento delle strade: {{date}}.',
    version: 'Largo {{version}}',
    versions: 'Largo {{version}} · Versione dei punteggi {{modelVersion}}',
  },
};
