import type { voice as english } from '../en/voice';
import type { Translation } from '../translation';

export const voice: Translation<typeof english> = {
  metres: '{{value}} metri',
  kilometres_one: 'un chilometro',
  kilometres_other: '{{value}} chilometri',
  advanceNotice: 'Tra {{distance}}, {{instruction}}',
  continue: 'Prosegui per {{distance}}',
  joinRoute: 'Raggiungi il percorso, a {{distance}} da qui',
  turnAround: 'Torna indietro appena c’è spazio',
  rerouting: 'Ricalcolo del percorso',
  rerouteFailed: {
    unreachable: 'Senza connessione non posso ricalcolare il percorso. Riprovo',
    noRoute: 'Da qui non ci sono altri percorsi adatti al tuo veicolo. Riprovo',
  },
  closedZone:
    'Sei su una strada ad accesso limitato. Questo percorso ti porta fuori',
  longerWalk: 'Il nuovo percorso termina con {{distance}} a piedi',
  arrival: 'Sei a destinazione: {{destination}}',
  arrivalWithWalk:
    'Parcheggia qui, poi prosegui a piedi per {{distance}} verso {{destination}}',
  hazardAhead: 'Attenzione, tra {{distance}}: {{hazards}}',
  hazardHere: 'Attenzione: {{hazards}}',
  hazardSeparator: ', poi ',
  hazardWidth: '{{hazard}}, larghezza minima {{width}} metri',
  hazardGradient: '{{hazard}}, pendenza {{percent}} per cento',
  hazardSeries: {
    narrow: 'strettoie per {{distance}}',
    narrow_marginal: 'tratti molto stretti per {{distance}}',
    hairpin: 'tornanti per {{distance}}',
    hairpin_marginal: 'tornanti molto stretti per {{distance}}',
    tight_bend: 'curve strette per {{distance}}',
    tight_bend_marginal: 'curve molto strette per {{distance}}',
    steep: 'tratti ripidi per {{distance}}',
  },
};
