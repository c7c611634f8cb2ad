import { Text } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { LEGAL_PAGES } from '../../../config/links';
import { PRIVACY_STATEMENT } from '../../../constants/statements';
import { TYPE } from '../../../constants/tokens';
import { openExternalLink } from '../../../services/externalLinks';

const SECTIONS = {
  Terms:
    'Payment is required to use this app, and is charged to your store account. A subscription renews at the price shown unless you cancel it in the store at least 24 hours before the period ends. If Pro ends, your saved colors are kept.',
  Privacy: PRIVACY_STATEMENT,
};

export function SmallPrint() {
  return (
    <>
      {Object.entries(SECTIONS).map(([heading, text]) => (
        <Text key={heading} style={TYPE.caption}>
          <Text style={{ fontWeight: '700' }}>{heading}. </Text>
          {text}
        </Text>
      ))}
      <ButtonRow>
        {LEGAL_PAGES.filter(({ url }) => url).map(({ label, url }) => (
          <Button
            key={label}
            role="link"
            kind="bare"
            title={label}
            onPress={() => openExternalLink(url)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
