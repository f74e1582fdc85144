import type { explanation as english } from '../en/explanation';
import type { Translation } from '../translation';

export const explanation: Translation<typeof english> = {
  title: 'Perché questo?',
  summary: '{{kind}} · {{duration}} · {{distance}} · {{tight}} stretti',
  verdict: {
    excluded:
      '<b>Percorso non consentito:</b> {{vehicle}} supera un limite lungo la strada, quindi non puoi avviarlo.',
    allUnknown:
      '<b>Il percorso più rapido.</b> Senza dati su queste strade non sappiamo se un altro sia più facile.',
    fastestIsEasiest:
      '<b>Il percorso più rapido,</b> e nel tempo extra che accetti non ce n’è uno più facile per {{vehicle}}.',
    comfortIsFastest:
      '<b>È anche il più veloce.</b> Nel tempo extra che accetti non c’è un percorso più facile per {{vehicle}}.',
    mainIsFastest:
      '<b>È anche il più veloce.</b> Nessun altro percorso trovato usa di più le strade principali.',
    comfortAroundLimit:
      'Dalla via più rapida {{vehicle}} non passa. Questa è <b>l’alternativa più facile</b>.',
    mainAroundLimit:
      'Dalla via più rapida {{vehicle}} non passa. Questa è <b>l’alternativa con più strade principali</b>.',
    detour_zero: '<b>Dura quanto</b> il più veloce e {{benefit}}.',
    detour_one:
      '<b>{{count}} minuto in più</b> del percorso Veloce, ma {{benefit}}.',
    detour_other:
      '<b>{{count}} minuti in più</b> del percorso Veloce, ma {{benefit}}.',
    fastestIsHarder_zero:
      '<b>Il percorso più rapido,</b> per pochi secondi. Comfort {{benefit}}.',
    fastestIsHarder_one:
      '<b>Il percorso più rapido.</b> Con {{count}} minuto in più, Comfort {{benefit}}.',
    fastestIsHarder_other:
      '<b>Il percorso più rapido.</b> Con {{count}} minuti in più, Comfort {{benefit}}.',
  },
  benefit: {
    lessTight: 'evita <b>{{length}} di strade strette</b> per {{vehicle}}',
    lessTightOrUnknown:
      'evita <b>{{length}} di strade sconosciute o strette</b> per {{vehicle}}',
    higherScore:
      'segue strade più facili: <b>{{value}} punti contro {{fastestValue}}</b>',
    moreMainRoads:
      'usa più <b>strade principali: {{value}}%</b> del percorso contro {{fastestValue}}%',
  },
  strip: {
    label: 'Comfort lungo il percorso. Il punteggio più basso è {{score}}.',
    start: 'Partenza',
    caption: 'Barre alte, strade più facili',
  },
  narrowest: {
    title: 'Punto più stretto',
    diagram:
      'Una strada larga {{roadWidth}} e il tuo veicolo, largo {{vehicleWidth}}',
    spare: '{{width}} liberi',
    short: '{{width}} in meno',
    perMirror: '{{width}} per lato',
    noRoom: 'Gli specchietti non passano',
    source: {
      mapped: 'Larghezza <b>da mappa</b>',
      measured: 'Larghezza <b>misurata tra gli edifici</b>',
      estimated: 'Larghezza <b>stimata</b> dal tipo di strada',
    },
  },
  worst: {
    fiveTitle: 'Le cinque strade peggiori',
    title: 'Le strade peggiori',
    hint: 'Tocca per vederle',
    none: 'Nessuna strada del percorso ha perso punti.',
  },
  reason: {
    narrow: 'Molto stretta',
    oncoming_narrow: 'Non si passa in due',
    tight_bend: 'Curva stretta',
    hairpin: 'Tornante',
    steep: 'Ripida',
    gradient: 'Ripida, {{percent}}%',
    unpaved: 'Sterrata',
    alley_likely: 'Probabile vicolo',
    reports_one: '{{count}} segnalazione',
    reports_other: '{{count}} segnalazioni',
    unknown: 'Strada sconosciuta',
    sideStreet: 'Strada secondaria',
    mayBeNarrow: 'Forse un po’ stretta',
  },
  tight: {
    title: 'Tratti stretti',
    total: '{{length}} in tutto',
    none: 'Nessun tratto è stretto per {{vehicle}}.',
    atStart: 'Alla partenza',
    atEnd: 'All’arrivo',
    after: 'Dopo {{distance}}',
    width: {
      mapped: 'larga {{width}}, da mappa',
      measured: 'larga {{width}}, misurata',
      estimated: 'larga {{width}}, stimata',
    },
    assumedTitle: 'Strade senza dati',
    assumedText: 'Per prudenza contano come strette',
    showMore_one: 'Un altro tratto',
    showMore_other: 'Altri {{count}} tratti',
  },
  limits: {
    title: 'Limiti applicati',
    vehicle: 'Altezza {{height}}, peso {{weight}}',
    none: 'Su questo percorso non ci risultano limiti di larghezza, altezza o peso.',
    unscored:
      'Il percorso rispetta i limiti che conosciamo, ma ora non possiamo elencarli.',
    avoided: 'Eviti {{name}}',
    passed: 'Passi da {{name}}',
    exceeded: 'Non passi da {{name}}',
    check: 'Attenzione: {{name}}',
    status: { passed: 'OK', exceeded: 'Oltre', check: 'Verifica' },
  },
  data: {
    title: 'Dati stradali',
    share: {
      mapped: '<b>{{percent}}%</b> da mappa',
      measured: '<b>{{percent}}%</b> misurato',
      estimated: '<b>{{percent}}%</b> stimato',
      unknown: '<b>{{percent}}%</b> senza dati',
    },
    outside: 'Fuori dai comuni coperti',
    quality: { good: 'Buoni', partial: 'Parziali', none: 'Assenti' },
    allKnown: '{{length}} coperti',
    partlyKnown: '{{unknownLength}} su {{length}} senza dati',
    noneKnown: '{{length}} senza dati dettagliati',
    noElevation: 'Pendenze non note',
  },
  guessing: {
    title: 'Che cosa è stimato',
    lowTitle: 'È una stima',
    unscored:
      'I dati stradali non sono disponibili: ogni strada conta come sconosciuta e vale {{score}} punti.',
    unknown:
      'Per {{length}} del percorso non abbiamo dati dettagliati, quindi li consideriamo stretti.',
    estimated:
      'Per {{length}} abbiamo stimato la larghezza dal tipo di strada.',
    measured:
      'Le larghezze misurate sulla mappa non tengono conto di auto in sosta e balconi.',
    signs: 'Fa sempre fede la segnaletica stradale.',
  },
};
