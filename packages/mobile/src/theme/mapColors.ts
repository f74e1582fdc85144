export const lightMapColors = {
  good: { line: '#1DB25D', casing: '#0B7038' },
  fair: { line: '#F7AE14', casing: '#9A5F00' },
  tight: { line: '#E8372F', casing: '#9E1814' },
  unknown: { line: '#6C7380', casing: '#FFFFFF' },
  halo: '#FFFFFF',
  town: '#F5F2EA',
  building: '#E6DFD2',
  slope: '#E3EED2',
  water: '#A3D6F3',
  road: '#FFFFFF',
  roadUnderOverlay: '#FFFFFF',
  label: '#4A4F58',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  good: { line: '#36CC70', casing: '#0E4A27' },
  fair: { line: '#FFB926', casing: '#5E3F00' },
  tight: { line: '#FF5F57', casing: '#671512' },
  unknown: { line: '#99A0AC', casing: '#11151C' },
  halo: '#11151C',
  town: '#272D38',
  building: '#323947',
  slope: '#213034',
  water: '#14264A',
  road: '#515B6D',
  roadUnderOverlay: '#1D222B',
  label: '#C3CAD6',
};
