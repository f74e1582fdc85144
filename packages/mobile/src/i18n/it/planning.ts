import type { planning as english } from '../en/planning';
import type { Translation } from '../translation';

export const planning: Translation<typeof english> = {
  whereTo: 'Dove vai?',
  myLocation: 'La mia posizione',
  droppedPin: 'Segnaposto',
  settings: 'Impostazioni',
  recentre: 'Mostra la mia posizione',
  hint: 'Oppure tieni premuto un punto della mappa.',
  legend: {
    label: 'Legenda della mappa',
    blocked: 'Non passi',
    unknown: 'N.d.',
  },
  overlay: {
    offline: 'Sei offline: nessun punteggio',
    zoomedOut: 'Ingrandisci per vedere i punteggi',
    uncovered: 'Qui mancano dati dettagliati',
    failed: 'Punteggi non disponibili',
  },
  location: {
    denied: 'Posizione disattivata',
    unavailable: 'Posizione non trovata',
    text: 'Scrivi qui sotto da dove parti. Per navigare serve la posizione.',
    allow: 'Consenti',
  },
  endpoint: {
    origin: { label: 'Da', placeholder: 'Punto di partenza' },
    destination: { label: 'A', placeholder: 'Destinazione' },
    description: '{{label}}: {{place}}',
  },
  search: {
    clear: 'Cancella',
    results: 'Risultati della ricerca',
    searching: 'Ricerca in corso',
    offline: '<b>Sei offline.</b> Puoi scegliere solo le destinazioni recenti.',
    noMatches: 'Nessun risultato',
    noMatchesText: 'Controlla il nome o aggiungi il comune.',
    failedText: 'La ricerca al momento non risponde.',
    introTitle: 'Cerca un luogo',
    introText:
      'Scrivi un comune, una via, un hotel o un parcheggio, oppure incolla le coordinate.',
  },
  recent: { title: 'Recenti', remove: 'Rimuovi {{place}} dai recenti' },
  placeKind: {
    town: 'Località',
    street: 'Strada',
    address: 'Indirizzo',
    hotel: 'Hotel',
    campsite: 'Campeggio',
    sight: 'Luogo d’interesse',
    station: 'Stazione',
    restaurant: 'Ristorazione',
    amenity: 'Luogo',
    car_park: 'Parcheggio',
    coordinates: 'Coordinate',
  },
};
