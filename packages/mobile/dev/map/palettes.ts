const light = {
  land: '#E3EED2',
  green: '#BADBA6',
  town: '#F5F2EA',
  water: '#A3D6F3',
  building: '#E6DFD2',
  buildingOutline: '#D6CDBC',
  buildingVolume: '#E7E1D4',
  path: '#C4BBA8',
  road: '#FFFFFF',
  roadCasing: '#D3CDBE',
  majorRoad: '#FFFFFF',
  majorRoadCasing: '#BDB7A7',
  motorway: '#D9DEE8',
  motorwayCasing: '#A2AABA',
  streetLabel: '#4A4F58',
  placeLabel: '#3A3F47',
  labelHalo: '#FFFFFF',
};

const dark: MapPalette = {
  land: '#213034',
  green: '#1D4238',
  town: '#272D38',
  water: '#14264A',
  building: '#323947',
  buildingOutline: '#232833',
  buildingVolume: '#39414F',
  path: '#4A5364',
  road: '#515B6D',
  roadCasing: '#1D222B',
  majorRoad: '#68748A',
  majorRoadCasing: '#1A1E26',
  motorway: '#7D8BA5',
  motorwayCasing: '#1A1E26',
  streetLabel: '#C3CAD6',
  placeLabel: '#EDF0F5',
  labelHalo: '#171B22',
};

export type MapPalette = typeof light;

export const MAP_PALETTES = { light, dark };
