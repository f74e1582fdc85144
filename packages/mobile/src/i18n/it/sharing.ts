import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
  title: 'Segnala strada',
  unnamedRoad: 'Strada senza nome',
  problem: 'Che cosa non va in questa strada?',
  type: {
    too_narrow: 'Troppo stretta',
    blocked: 'Bloccata',
    bad_surface: 'Dissestata',
    other: 'Altro',
  },
  note: 'Nota (facoltativa)',
  notePlaceholder: 'Che cosa dovrebbero sapere gli altri?',
  noteTooLong: 'Accorcia la nota a {{max}} caratteri.',
  anonymous: 'Anonima. Inviata solo con la condivisione attiva.',
  send: 'Invia segnalazione',
  thanks: 'Grazie per la segnalazione',
  queuedOffline: 'Segnalazione salvata. La invieremo quando sarai online.',
  prompt: {
    title: 'Attivare la condivisione?',
    text: 'Le segnalazioni partono solo con la condivisione attiva. Segnalazioni e orari dei viaggi avranno un ID casuale. <b>Percorsi e destinazioni mai.</b> Puoi disattivarla nelle Impostazioni.',
    confirm: 'Attiva e invia',
    cancel: 'Non ora',
  },
};
