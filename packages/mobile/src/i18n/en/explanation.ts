export const explanation = {
  title: 'Why this route?',
  summary: '{{kind}} · {{duration}} · {{distance}} · {{tight}} tight',
  verdict: {
    excluded:
      '<b>This route is excluded.</b> Your {{vehicle}} is over a limit on the way.',
    allUnknown:
      '<b>The quickest way.</b> With no data for these roads, we can’t tell if another would be easier.',
    fastestIsEasiest:
      '<b>The quickest way,</b> and nothing within the extra time you allow is easier for your {{vehicle}}.',
    comfortIsFastest:
      '<b>Same as Fastest.</b> Nothing within the extra time you allow is easier for your {{vehicle}}.',
    mainIsFastest:
      '<b>Same as Fastest.</b> No other route we found has a larger share of main roads.',
    comfortAroundLimit:
      'The quickest way doesn’t fit your {{vehicle}}. This is <b>the easiest route that does</b>.',
    mainAroundLimit:
      'The quickest way doesn’t fit your {{vehicle}}. Of the routes that do, this one <b>makes the most of main roads</b>.',
    detour_zero: '<b>About as quick</b> as Fastest, and it {{benefit}}.',
    detour_one:
      '<b>{{count}} minute longer</b> than Fastest, but it {{benefit}}.',
    detour_other:
      '<b>{{count}} minutes longer</b> than Fastest, but it {{benefit}}.',
    fastestIsHarder_zero:
      '<b>The quickest way,</b> by seconds. Comfort {{benefit}}.',
    fastestIsHarder_one:
      '<b>The quickest way.</b> For {{count}} minute more, Comfort {{benefit}}.',
    fastestIsHarder_other:
      '<b>The quickest way.</b> For {{count}} minutes more, Comfort {{benefit}}.',
  },
  benefit: {
    lessTight: 'spares your {{vehicle}} <b>{{length}} of tight road</b>',
    lessTightOrUnknown:
      'spares your {{vehicle}} <b>{{length}} of tight or unknown road</b>',
    higherScore:
      'takes easier roads, scoring <b>{{value}} against {{fastestValue}}</b>',
    moreMainRoads:
      'keeps to <b>main roads for {{value}}%</b> of the way, against {{fastestValue}}%',
  },
  strip: {
    label: 'Comfort along the route. The lowest score is {{score}}.',
    start: 'Start',
    caption: 'Taller bars are easier roads',
  },
  narrowest: {
    title: 'Narrowest point',
    diagram:
      'A road {{roadWidth}} wide, and your vehicle, {{vehicleWidth}} wide',
    spare: '{{width}} to spare',
    short: '{{width}} short',
    perMirror: '{{width}} beside each mirror',
    noRoom: 'No room for your mirrors',
    source: {
      mapped: 'Width <b>mapped</b>',
      measured: 'Width <b>measured between buildings</b>',
      estimated: 'Width <b>estimated</b> from the type of road',
    },
  },
  worst: {
    fiveTitle: 'Five lowest-scoring roads',
    title: 'Lowest-scoring roads',
    hint: 'Tap to see on map',
    none: 'No road on this route lost any points.',
  },
  reason: {
    narrow: 'Very narrow',
    oncoming_narrow: 'No room to pass',
    tight_bend: 'Tight bend',
    hairpin: 'Hairpin',
    steep: 'Steep',
    gradient: 'Steep, {{percent}}%',
    unpaved: 'Unpaved',
    alley_likely: 'Likely an alley',
    reports_one: '{{count}} driver report',
    reports_other: '{{count}} driver reports',
    unknown: 'Unknown road',
    sideStreet: 'Side street',
    mayBeNarrow: 'May be a little narrow',
  },
  tight: {
    title: 'Tight sections',
    total: '{{length}} in total',
    none: 'Nothing on this route is tight for your {{vehicle}}.',
    atStart: 'At the start',
    atEnd: 'At the end',
    after: 'After {{distance}}',
    width: {
      mapped: '{{width}} wide, mapped',
      measured: '{{width}} wide, measured',
      estimated: '{{width}} wide, estimated',
    },
    assumedTitle: 'Roads with no data',
    assumedText: 'Assumed tight, to be safe',
    showMore_one: '{{count}} more section',
    showMore_other: '{{count}} more sections',
  },
  limits: {
    title: 'Limits applied',
    vehicle: 'Your {{vehicle}}: {{height}} high, {{weight}}',
    none: 'We know of no width, height or weight limit on this route.',
    unscored:
      'This route was planned around the limits we know. We can’t list the ones it passes right now.',
    avoided: 'Avoided {{name}}',
    passed: 'Fits {{name}}',
    exceeded: 'Doesn’t fit {{name}}',
    check: 'Take care at {{name}}',
    status: { passed: 'OK', exceeded: 'Over', check: 'Check' },
  },
  data: {
    title: 'Road data',
    share: {
      mapped: '<b>{{percent}}%</b> mapped',
      measured: '<b>{{percent}}%</b> measured',
      estimated: '<b>{{percent}}%</b> estimated',
      unknown: '<b>{{percent}}%</b> no data',
    },
    outside: 'Outside the covered towns',
    quality: { good: 'Good', partial: 'Partial', none: 'None' },
    allKnown: 'All {{length}} covered',
    partlyKnown: 'No data for {{unknownLength}} of {{length}}',
    noneKnown: 'No detailed data for {{length}}',
    noElevation: 'Slopes unknown',
  },
  guessing: {
    title: 'Where we’re guessing',
    lowTitle: 'We’re guessing',
    unscored:
      'Road data is unavailable, so every road counts as unknown and scores {{score}}.',
    unknown:
      'We have no detailed data for {{length}} of this route, so we assume it’s tight.',
    estimated: 'For {{length}} we estimated the width from the type of road.',
    measured:
      'Widths measured on the map don’t allow for parked cars or balconies.',
    signs: 'Signs on the road always come first.',
  },
} as const;
