import { Text, View } from 'react-native';
import { Group } from '../../../components/Group';
import { styles } from '../styles';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      <Group>{children}</Group>
    </View>
  );
}
