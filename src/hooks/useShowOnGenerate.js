import { useCallback } from 'react';
import { closeDialogThen } from '../components/Dialog';
import { ROUTES } from '../config/routes';
import { showColor } from '../stores/generator';

/** Returns a function that makes a color current and goes to Generate, closing all on the way. */
export const useShowOnGenerate = (navigation) =>
  useCallback(
    (hex) => {
      showColor(hex);
      closeDialogThen(() =>
        navigation.navigate(ROUTES.tabs, { screen: ROUTES.generate }, { pop: true }),
      );
    },
    [navigation],
  );
