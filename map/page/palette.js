// Quiet colours, so that the points stand out in sunlight.
export const LIGHT_BASEMAP = {
  land: '#F3F0E9',
  water: '#B5D5EA',
  green: '#D5E6C5',
  builtUp: '#EAE5DB',
  building: '#D3CBBE',
  road: '#FFFFFF',
  mainRoad: '#FBE3A6',
  roadEdge: '#B5AD9F',
  border: '#A39BAE',
  ownData: '#7A3E9D',
};

export const DARK_BASEMAP = {
  land: '#26282A',
  water: '#15283A',
  green: '#25352A',
  builtUp: '#2C2E31',
  building: '#3D4044',
  road: '#565A60',
  mainRoad: '#7A6C48',
  roadEdge: '#1A1B1C',
  border: '#77708A',
  ownData: '#CFA3EA',
};
