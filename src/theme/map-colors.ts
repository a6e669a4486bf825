import type { ColorScheme } from './colors';

const lightMapColors = {
  water: '#BFD9E6',
  countryside: '#DCE8CF',
  suburb: '#F3EEE3',
  town: '#EDE5D5',
  centre: '#E6D8BF',
  road: '#FFFDF8',
  mainRoad: '#F7D9AE',
  label: '#0E1729',
  minorLabel: '#526279',
  labelHalo: '#F8F4EC',
};

export type MapColors = typeof lightMapColors;

export const mapColorsByScheme: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: {
    water: '#070E1A',
    countryside: '#10222A',
    suburb: '#18243A',
    town: '#202E48',
    centre: '#2B3B59',
    road: '#2B3B59',
    mainRoad: '#3D5075',
    label: '#D5DCE8',
    minorLabel: '#97A6BD',
    labelHalo: '#121C30',
  },
};
