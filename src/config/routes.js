export const ROUTES = {
  tabs: 'Tabs',
  generate: 'Generate',
  archive: 'Archive',
  settings: 'Settings',
  modes: 'Modes',
  modeInfo: 'ModeInfo',
  paywall: 'Paywall',
  colorDetail: 'ColorDetail',
  palette: 'Palette',
  export: 'Export',
};
