export const credits = [
  {
    title: 'Registrations',
    subtitle:
      'The FAA Civil Aviation Registry’s Releasable Aircraft Database. Owners’ names and addresses are left out. The FAA does not endorse Tailscope.',
  },
  {
    title: 'Directives',
    subtitle: 'The FAA’s Dynamic Regulatory System (DRS), at drs.faa.gov.',
  },
  {
    title: 'Type data',
    subtitle: 'FAA type certificate data sheets. Each entry names its sheet and date.',
  },
  {
    title: 'Performance tables',
    subtitle:
      'Public transcriptions of the manufacturers’ operating handbooks. Each table names its source.',
  },
  {
    title: 'Typical figures',
    subtitle:
      'PlanePhD, Aircraft Bluebook and the FAA Aircraft Characteristics Database. These are secondary sources, and an individual aircraft can differ.',
  },
  {
    title: 'Traffic',
    subtitle: 'By default, adsb.lol contributors, under the Open Database License (ODbL) 1.0.',
  },
  { title: 'Airports', subtitle: 'The airportsdata package, under the MIT License.' },
  {
    title: 'Tail number recognition',
    subtitle: 'RapidOCR with PaddleOCR models, under the Apache License 2.0.',
  },
  {
    title: 'Market values',
    subtitle: 'Asking prices in Tailscope’s own classifieds. They are not sale prices.',
  },
  {
    title: 'Typefaces and icons',
    subtitle:
      'Inter and IBM Plex Mono, under the SIL Open Font License 1.1. Material Design Icons by Pictogrammers, under the Apache License 2.0.',
  },
];
