import { Text } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { LEGAL_PAGES } from '../../../config/links';
import { PRIVACY_STATEMENT, TERMS_STATEMENT } from '../../../constants/statements';
import { TYPE } from '../../../constants/tokens';
import { openExternalLink } from '../../../services/externalLinks';
import { styles } from '../styles';

const SECTIONS = { Terms: TERMS_STATEMENT, Privacy: PRIVACY_STATEMENT };

export function SmallPrint() {
  return (
    <>
      {Object.entries(SECTIONS).map(([heading, text]) => (
        <Text key={heading} style={TYPE.caption}>
          <Text style={styles.smallPrintHeading}>{heading}. </Text>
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
