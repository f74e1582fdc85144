import type { comparison as english } from '../en/comparison';
import type { Translation } from '../translation';

export const comparison: Translation<typeof english> = {
  routes: 'Percorsi',
  kind: { fastest: 'Veloce', comfort: 'Comfort', main: 'Principali' },
  vehicleNoun: {
    car: 'la tua auto',
    van: 'il tuo furgone',
    motorhome: 'il tuo camper',
    vehicle: 'il tuo veicolo',
  },
  here: 'Qui',
  swap: 'Inverti partenza e destinazione',
  preferences: 'Preferenze',
  locating: 'Cerchiamo la tua posizione…',
  planning: 'Cerchiamo strade per {{vehicle}}…',
  joinInstruction: 'Segui il percorso',
  detailedData: 'Dati dettagliati',
  unnamedRoad: 'Strada senza nome',
  unnamedRoadInSentence: 'una strada senza nome',
  confidence: { high: 'Dati affidabili', low: 'Dati incerti' },
  card: {
    quickest: 'Il più rapido',
    sameTime: 'Stesso tempo',
    sameAs: 'Come {{kind}}',
    guess: 'Stima',
    tight: '<b>{{length}}</b> stretti',
    assumed: '{{length}} presunti: senza\u00a0dati',
    marginal: 'Passi a stento',
    likelyNarrow: 'Forse stretto',
    why: 'Perché questo?',
    whyLabel: 'Perché questo? {{kind}}',
    start: 'Avvia',
    startLabel: 'Avvia {{kind}}',
    noLegalRoute: 'Non consentito al tuo veicolo',
    excluded: 'Escluso',
  },
  exceeded: {
    width: 'Troppo stretto',
    height: 'Troppo basso',
    weight: 'Limite di peso',
  },
  restriction: {
    legal: {
      width: 'Larghezza max {{value}}',
      height: 'Altezza max {{value}}',
      weight: 'Peso max {{value}}',
      length: 'Lunghezza max {{value}}',
    },
    mapped: {
      width: 'Larghezza {{value}}, da mappa',
      height: 'Altezza {{value}}, da mappa',
    },
    measured: '{{value}} tra gli edifici',
    assumed: 'Limite non noto: stimiamo {{value}}',
    unreadable: {
      access: 'Regola di accesso non chiara: “{{value}}”',
      width: 'Limite di larghezza non chiaro: “{{value}}”',
      height: 'Limite di altezza non chiaro: “{{value}}”',
      weight: 'Limite di peso non chiaro: “{{value}}”',
      length: 'Limite di lunghezza non chiaro: “{{value}}”',
    },
    unspecified: {
      width: 'Larghezza limitata: controlla il cartello',
      height: 'Altezza limitata: controlla il cartello',
      weight: 'Peso limitato: controlla il cartello',
      length: 'Lunghezza limitata: controlla il cartello',
    },
    gate: 'Cancello o sbarra: può essere chiuso',
    closure: {
      access: 'Chiusa al traffico ordinario',
      zone: 'Zona a traffico limitato (ZTL)',
      barrier: 'Chiusa da una barriera',
      motorhome: 'Vietata ai camper',
    },
    yours: 'Il tuo: {{value}}',
  },
  notice: {
    mostlyUnknown: '<b>È una stima.</b> Qui molte strade sono senza dati.',
    partlyUnknown: '<b>È una stima.</b> Qui alcune strade sono senza dati.',
    cached:
      '<b>È una stima.</b> Percorso salvato: offline ogni strada conta come sconosciuta.',
    unscored:
      '<b>È una stima.</b> Senza server ogni strada è sconosciuta. Tocca per riprovare.',
    marginal_road:
      '<b>Passi a stento.</b> Vai piano e controlla i punti più stretti prima di imboccarli.',
    leaves_closed_zone:
      '<b>Sei in una zona ad accesso limitato.</b> Il percorso ne esce per la via più breve.',
    blocked_road:
      '<b>Si parte a {{distance}} da qui.</b> Questa strada è chiusa per {{vehicle}}.',
    disconnected_road:
      '<b>Si parte a {{distance}} da qui.</b> La strada in cui sei non ha uscite per {{vehicle}}.',
    off_road:
      '<b>Si parte a {{distance}} da qui,</b> dalla strada adatta più vicina.',
    joinStreet: 'Raggiungi {{street}}.',
  },
  walk: {
    title: 'Con {{vehicle}} non arrivi fin lì.',
    carPark: '<b>{{name}}</b>, poi {{distance}} a piedi.',
    road: 'Fermati in <b>{{name}}</b>, poi {{distance}} a piedi.',
    unnamed: {
      carPark: 'Usa il <b>parcheggio</b> vicino, poi {{distance}} a piedi.',
      road: 'Fermati a fine percorso, poi {{distance}} a piedi.',
    },
    hint: 'Mostra sulla mappa il tratto a piedi',
  },
  problem: {
    offline: {
      title: 'Serve una connessione',
      text: 'Sei offline e per questo viaggio non c’è un percorso salvato. Riconnettiti e riprova.',
    },
    serverError: {
      title: 'Serve una connessione',
      text: 'Il server di Largo non risponde e per questo viaggio non c’è un percorso salvato.',
    },
    noLocation: {
      title: 'Da dove parti?',
      text: 'La tua posizione non è disponibile. Inserisci un punto di partenza.',
    },
    origin_outside_region: {
      title: 'La partenza è fuori mappa',
      text: 'Lì Largo non ha ancora strade. Scegli una partenza più vicina alla destinazione.',
    },
    destination_outside_region: {
      title: 'Questo luogo è fuori mappa',
      text: 'Lì Largo non ha ancora strade. Scegli un’altra destinazione.',
    },
    blocked: {
      title: 'Nessun percorso consentito al tuo veicolo',
      text: 'Ogni strada per arrivarci è chiusa, troppo stretta o troppo bassa per {{vehicle}}.',
    },
    not_connected: {
      title: 'Nessuna strada collega questi luoghi',
      text: 'Largo non calcola le tratte in traghetto. Scegli una meta raggiungibile su strada.',
    },
    blockedAt: 'Il passaggio è bloccato: {{name}}.',
    change: { origin: 'Cambia partenza', destination: 'Cambia destinazione' },
  },
};
