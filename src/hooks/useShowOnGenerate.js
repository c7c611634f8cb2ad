import { ROUTES } from '../config/routes';
import { showColor } from '../stores/generator';

/** Makes a color the current one and goes to Generate, closing any modals on the way. */
export function showOnGenerate(navigation, hex) {
  showColor(hex);
  navigation.navigate(ROUTES.tabs, { screen: ROUTES.generate }, { pop: true });
}
