export const lightMapColors = {
  good: { line: '#1DB25D', casing: '#0B7038' },
  fair: { line: '#F7AE14', casing: '#9A5F00' },
  tight: { line: '#E8372F', casing: '#9E1814' },
  unknown: { line: '#6C7380', casing: '#FFFFFF' },
  blocked: { line: '#6E1411', casing: '#FFFFFF' },
  inactive: { line: '#B4B9C3', casing: '#7D8490' },
  tightDots: '#FFFFFF',
  highlight: 'rgba(10, 98, 224, 0.45)',
  locationHalo: 'rgba(10, 98, 224, 0.18)',
  coverageFill: 'rgba(10, 98, 224, 0.08)',
  coverageOutline: 'rgba(10, 98, 224, 0.6)',
  halo: '#FFFFFF',
  label: '#4A4F58',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  good: { line: '#36CC70', casing: '#0E4A27' },
  fair: { line: '#FFB926', casing: '#5E3F00' },
  tight: { line: '#FF5F57', casing: '#671512' },
  unknown: { line: '#99A0AC', casing: '#11151C' },
  blocked: { line: '#F0B4AF', casing: '#11151C' },
  inactive: { line: '#99A0AC', casing: '#4B515C' },
  tightDots: '#FFFFFF',
  highlight: 'rgba(121, 180, 255, 0.6)',
  locationHalo: 'rgba(121, 180, 255, 0.2)',
  coverageFill: 'rgba(121, 180, 255, 0.1)',
  coverageOutline: 'rgba(121, 180, 255, 0.6)',
  halo: '#11151C',
  label: '#C3CAD6',
};
