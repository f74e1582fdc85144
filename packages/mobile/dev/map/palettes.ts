import {
  darkMapColors,
  lightMapColors,
  type MapColors,
} from '../../src/theme/mapColors';

function pickThemeColors(colors: MapColors) {
  const { slope, town, water, building, road, label, halo } = colors;
  return {
    land: slope,
    town,
    water,
    building,
    road,
    streetLabel: label,
    labelHalo: halo,
  };
}

const light = {
  ...pickThemeColors(lightMapColors),
  green: '#BADBA6',
  buildingOutline: '#D6CDBC',
  buildingVolume: '#E7E1D4',
  path: '#C4BBA8',
  roadCasing: '#D3CDBE',
  majorRoad: '#FFFFFF',
  majorRoadCasing: '#BDB7A7',
  motorway: '#D9DEE8',
  motorwayCasing: '#A2AABA',
  placeLabel: '#3A3F47',
};

const dark: MapPalette = {
  ...pickThemeColors(darkMapColors),
  green: '#1D4238',
  buildingOutline: '#232833',
  buildingVolume: '#39414F',
  path: '#4A5364',
  roadCasing: '#1D222B',
  majorRoad: '#68748A',
  majorRoadCasing: '#1A1E26',
  motorway: '#7D8BA5',
  motorwayCasing: '#1A1E26',
  placeLabel: '#EDF0F5',
};

export type MapPalette = typeof light;

export const MAP_PALETTES = { light, dark };
