export const comparison = {
  routes: 'Routes',
  kind: { fastest: 'Fastest', comfort: 'Comfort', main: 'Main roads' },
  vehicleNoun: {
    car: 'car',
    van: 'van',
    motorhome: 'motorhome',
    vehicle: 'vehicle',
  },
  here: 'Here',
  swap: 'Swap start and destination',
  preferences: 'Preferences',
  locating: 'Finding your location…',
  planning: 'Checking roads for your {{vehicle}}…',
  joinInstruction: 'Follow the route',
  detailedData: 'Detailed data',
  unnamedRoad: 'Unnamed road',
  unnamedRoadInSentence: 'an unnamed road',
  confidence: { high: 'High confidence', low: 'Low confidence' },
  card: {
    quickest: 'Quickest way',
    sameTime: 'Just as quick',
    sameAs: 'Same as {{kind}}',
    guess: 'Guess',
    tight: '<b>{{length}}</b> tight',
    assumed: '{{length}} assumed: no\u00a0data',
    marginal: 'Barely fits',
    likelyNarrow: 'Likely narrow',
    why: 'Why this route?',
    whyLabel: 'Why this route? {{kind}}',
    start: 'Start',
    startLabel: 'Start {{kind}}',
    noLegalRoute: 'No legal route fits your vehicle',
    excluded: 'Excluded',
  },
  exceeded: { width: 'Too narrow', height: 'Too low', weight: 'Weight limit' },
  restriction: {
    legal: {
      width: '{{value}} width limit',
      height: '{{value}} height limit',
      weight: '{{value}} weight limit',
      length: '{{value}} length limit',
    },
    mapped: {
      width: '{{value}} wide, mapped',
      height: '{{value}} high, mapped',
    },
    measured: '{{value}} between buildings',
    assumed: 'No sign on record: we assume {{value}}',
    unreadable: {
      access: 'Unclear access rule: “{{value}}”',
      width: 'Unclear width limit: “{{value}}”',
      height: 'Unclear height limit: “{{value}}”',
      weight: 'Unclear weight limit: “{{value}}”',
      length: 'Unclear length limit: “{{value}}”',
    },
    unspecified: {
      width: 'Width limit: look for the sign',
      height: 'Height limit: look for the sign',
      weight: 'Weight limit: look for the sign',
      length: 'Length limit: look for the sign',
    },
    gate: 'A gate that may be closed',
    closure: {
      access: 'Closed to general traffic',
      zone: 'Limited traffic zone (ZTL)',
      barrier: 'Closed by a barrier',
      motorhome: 'Closed to motorhomes',
    },
    yours: 'Yours is {{value}}',
  },
  notice: {
    mostlyUnknown: '<b>We’re guessing.</b> Most roads here have no data.',
    partlyUnknown: '<b>We’re guessing.</b> Some roads here have no data.',
    cached:
      '<b>We’re guessing.</b> This is a saved route. With no connection, every road counts as unknown.',
    unscored:
      '<b>We’re guessing.</b> Road data isn’t responding, so every road counts as unknown. Tap to try again.',
    marginal_road:
      '<b>Barely fits.</b> Go slowly, and look at the tightest spots before you drive in.',
    leaves_closed_zone:
      '<b>You’re in a restricted zone.</b> The route takes the shortest way out.',
    blocked_road:
      '<b>Starts {{distance}} away.</b> The road you’re on is closed to your {{vehicle}}.',
    disconnected_road:
      '<b>Starts {{distance}} away.</b> The road you’re on has no way out for your {{vehicle}}.',
    off_road: '<b>Starts {{distance}} away,</b> on the nearest road that fits.',
    joinStreet: 'Join at {{street}}.',
  },
  walk: {
    title: 'Your {{vehicle}} can’t reach the door.',
    carPark: 'Park at <b>{{name}}</b> and walk {{distance}}.',
    road: 'Stop on <b>{{name}}</b> and walk {{distance}}.',
    unnamed: {
      carPark: 'Use the <b>car park</b> nearby and walk {{distance}}.',
      road: 'Stop where the route ends and walk {{distance}}.',
    },
    hint: 'Shows the walk on the map',
  },
  problem: {
    offline: {
      title: 'Routing needs a connection',
      text: 'You’re offline and this trip has no saved route. Reconnect, then try again.',
    },
    serverError: {
      title: 'Routing needs a connection',
      text: 'Largo’s server isn’t responding and this trip has no saved route.',
    },
    noLocation: {
      title: 'Where are you starting?',
      text: 'Your location isn’t available. Type a place instead.',
    },
    origin_outside_region: {
      title: 'The start is off our map',
      text: 'Largo has no roads there yet. Choose a start closer to your destination.',
    },
    destination_outside_region: {
      title: 'That place is off our map',
      text: 'Largo has no roads there yet. Choose another destination.',
    },
    blocked: {
      title: 'No legal route fits your vehicle',
      text: 'Every way there is too small for your {{vehicle}}, or closed to it.',
    },
    not_connected: {
      title: 'No road connects these places',
      text: 'Largo doesn’t plan ferry crossings. Choose a destination you can drive to.',
    },
    blockedAt: 'The way is blocked at {{name}}.',
    change: { origin: 'Change start', destination: 'Change destination' },
  },
} as const;
