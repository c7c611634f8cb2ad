import { Text, View } from 'react-native';
import { Button } from '../../../components/Button';
import { styles } from '../styles';

export function PrintProgress({ sheetNumber, count, onCancel }) {
  const status = `Preparing sheet ${sheetNumber} of ${count}`;
  return (
    <View style={styles.progressRow}>
      <View
        testID="print-progress"
        accessible
        role="progressbar"
        aria-label={status}
        style={styles.progress}
      >
        <Text style={styles.note}>{status}</Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * sheetNumber) / count}%` }]} />
        </View>
      </View>
      <View>
        <Button testID="cancel-print" title="Cancel" onPress={onCancel} />
      </View>
    </View>
  );
}
