import { Text } from 'react-native';
import { Page, PageBody } from '../../components/Page';
import { ProblemText } from '../../components/ProblemText';
import { ProPitch } from '../../components/ProPitch';
import { testStore } from '../../stores/purchasing';
import { MODE_IDS } from '../../utils/color/modes';
import { counted } from '../../utils/wording';
import { Checkout } from './components/Checkout';
import { PaymentNotice } from './components/PaymentNotice';
import { Plans } from './components/Plans';
import { SmallPrint } from './components/SmallPrint';
import { styles } from './styles';
import { usePaywall } from './usePaywall';

export function PaywallScreen({ navigation }) {
  const { notices, hasPitch, plans, changeNote, checkout } = usePaywall(navigation);
  return (
    <Page isModal title="Random Color Pro" footer={<Checkout {...checkout} />}>
      <PageBody>
        {notices.map((notice) => (
          <PaymentNotice key={notice.title} {...notice} />
        ))}
        {hasPitch && <ProPitch modes={counted(MODE_IDS.length, 'mode')} />}
        {plans && <Plans {...plans} />}
        {changeNote && <ProblemText style={styles.calm}>{changeNote}</ProblemText>}
        {testStore && (
          <Text style={styles.testStore}>This is a test store. Nothing is charged.</Text>
        )}
        <SmallPrint />
      </PageBody>
    </Page>
  );
}
