import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { ModalLayer } from '../../components/ModalLayer';

/** Before iOS 26, an iPhone pushes the screen behind a sheet back and shows black above it. */
const isBlackBehindSheets = () =>
  Platform.OS === 'ios' && !Platform.isPad && parseInt(Platform.Version, 10) < 26;

export const sheetLayout = ({ children }) => (
  <ModalLayer>
    {isBlackBehindSheets() && <StatusBar style="light" />}
    {children}
  </ModalLayer>
);

export const fullScreenLayout = ({ children }) => <ModalLayer>{children}</ModalLayer>;
