import type { DrawingColors } from './types';

const TAPE = { tape: '#FFC629', tapeInk: '#17191C' };

export const DRAWING_ON_LIGHT: DrawingColors = {
  palette: {
    ...TAPE,
    frame: '#17191C',
    step: '#E2DED5',
    baluster: '#D9B57C',
    markedBaluster: '#17191C',
    pendingBaluster: '#C4C0B6',
    currentMark: '#0047D6',
    failingOpening: '#FBD9D5',
    dimension: '#5B6068',
    pointer: '#E0A200',
  },
  materials: {
    wood: '#D9B57C',
    iron: '#3A3F47',
    steel: '#5F6772',
    aluminum: '#98A1AD',
    composite: '#9A7B5F',
    vinyl: '#C2C6C4',
    glass: '#8CC4D6',
  },
};

export const DRAWING_ON_DARK: DrawingColors = {
  palette: {
    ...TAPE,
    frame: '#6B727D',
    step: '#2F333A',
    baluster: '#EBD3A8',
    markedBaluster: '#F4F2ED',
    pendingBaluster: '#454A53',
    currentMark: '#6EA8FF',
    failingOpening: '#54282A',
    dimension: '#A9AFB8',
    pointer: '#FFC629',
  },
  materials: {
    wood: '#EBD3A8',
    iron: '#AEB4BD',
    steel: '#BCC6D2',
    aluminum: '#DDE2E8',
    composite: '#C9A888',
    vinyl: '#F4F2ED',
    glass: '#8CC4D6',
  },
};

export const DRAWING_HIGH_CONTRAST: DrawingColors = {
  palette: {
    tape: '#FFD400',
    tapeInk: '#000000',
    frame: '#000000',
    step: '#CFCFCF',
    baluster: '#7A4E0C',
    markedBaluster: '#000000',
    pendingBaluster: '#A8A8A8',
    currentMark: '#0047D6',
    failingOpening: '#FFB8B0',
    dimension: '#000000',
    pointer: '#000000',
  },
  materials: {
    wood: '#7A4E0C',
    iron: '#1F1F1F',
    steel: '#333B46',
    aluminum: '#4D5560',
    composite: '#5E4126',
    vinyl: '#595959',
    glass: '#1B6279',
  },
};
