import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Largo',
  tagline: 'Strade a misura della tua auto',
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  tryAgain: 'Riprova',
  sampleData: 'Strade di esempio, non per la guida',
  band: {
    good: 'Buono',
    fair: 'Medio',
    tight: 'Stretto',
    unknown: 'Senza dati',
  },
  score: 'Punteggio di comfort {{score}} su 100',
  guessedScore: 'Punteggio di comfort {{score}} su 100, stimato',
  limitSign: {
    width: 'Limite di larghezza {{figure}} metri',
    height: 'Limite di altezza {{figure}} metri',
    weight: 'Limite di peso {{figure}} tonnellate',
  },
  discard: {
    title: 'Uscire senza salvare?',
    text: 'Le modifiche andranno perse.',
    confirm: 'Esci senza salvare',
    cancel: 'Continua a modificare',
  },
  saveFailed: 'Salvataggio non riuscito. Controlla lo spazio libero.',
  storageError: {
    title: 'Impossibile aprire i tuoi dati',
    text: 'Controlla che il telefono abbia spazio libero, poi riprova.',
  },
  crash: {
    title: 'Qualcosa è andato storto',
    text: 'Veicoli e luoghi salvati sono al sicuro. Riprova per tornare alla mappa.',
  },
};
