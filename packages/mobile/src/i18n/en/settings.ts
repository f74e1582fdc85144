export const settings = {
  title: 'Settings',
  preferences: {
    title: 'Preferences',
    roads: 'Roads',
    avoidNarrow: {
      title: 'Avoid narrow roads',
      subtitle: 'Little room beside your mirrors',
    },
    avoidUnpaved: {
      title: 'Avoid unpaved roads',
      subtitle: 'Gravel and dirt tracks',
    },
    avoidDifficultTurns: {
      title: 'Avoid difficult turns',
      subtitle: 'Hairpins and tight bends',
    },
    avoidSteep: { title: 'Avoid steep roads', subtitle: 'Slopes above 12%' },
    preferMain: { title: 'Prefer main roads', subtitle: 'Fewer side streets' },
    limitsNote:
      'Legal width, height and weight limits always apply. Changes rescore your open routes.',
  },
  extraTime: {
    title: 'Extra time for comfort',
    accept: 'Accept up to',
    longer: '{{minutes}} min longer',
    minutes: '{{minutes}} min',
    less: 'Less time',
    more: 'More time',
    example:
      'If Fastest takes {{fastest}} min, Comfort picks the easiest route that takes <b>{{limit}} min or less</b>.',
  },
  coverage: {
    title: 'Detailed road data',
    countTitle_one: 'Detailed road data: {{count}} town',
    countTitle_other: 'Detailed road data: {{count}} towns',
    footer: 'Elsewhere Largo still plans routes and marks them Low confidence.',
    sampleFooter:
      'These towns hold sample roads, not for driving. Elsewhere routes are marked Low confidence.',
    showOnMap: 'Shows the town on the map',
    loading: 'Loading towns',
    offline: {
      title: 'You’re offline',
      text: 'Reconnect to see the covered towns.',
    },
    failed: { title: 'Can’t load towns', text: 'Our server didn’t answer.' },
    empty: { title: 'No towns yet', text: 'They appear here as we add them.' },
  },
  privacy: {
    title: 'Privacy',
    share: 'Share anonymous data',
    shareDetail: 'Road reports and trip times',
    noteTitle: 'No account, no tracking',
    note: 'Largo collects no name, e-mail or advertising identifier. Searches, routes and vehicle sizes go to our server with no ID attached. Mapbox and your phone’s maps (Apple Maps or Google Maps) see the area on screen.',
    queued_one: '{{count}} report is waiting to be sent.',
    queued_other: '{{count}} reports are waiting to be sent.',
    failed_one: 'Our server couldn’t accept {{count}} report.',
    failed_other: 'Our server couldn’t accept {{count}} reports.',
  },
  deletion: {
    label: 'Delete all my data',
    footer: 'Removes everything from this phone and our server.',
    pending:
      'Your last request hasn’t reached our server yet. Largo keeps trying.',
    dialogTitle: 'Delete all your data?',
    dialogText:
      'This erases your vehicles, places, trips, reports and preferences from this phone, and anything you shared from our server. <b>You can’t undo this.</b>',
    failed: 'Nothing was deleted. Check your free storage and try again.',
  },
  about: {
    title: 'About',
    creditsTitle: 'Data credits',
    // The Copernicus licence prescribes the wording of its notice.
    credits:
      'Roads ©\u00a0OpenStreetMap contributors, under the ODbL. Map ©\u00a0Mapbox. Elevation: produced using Copernicus WorldDEM-30 ©\u00a0DLR e.V. 2010-2014 and ©\u00a0Airbus Defence and Space GmbH 2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved.',
    datasetDate: 'Road data from {{date}}.',
    version: 'Largo {{version}}',
    versions: 'Largo {{version}} · Scoring version {{modelVersion}}',
  },
} as const;
