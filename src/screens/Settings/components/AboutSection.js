import { LEGAL_PAGES, SUPPORT_PAGE } from '../../../config/links';
import { PRIVACY_STATEMENT } from '../../../constants/statements';
import { openExternalLink } from '../../../services/externalLinks';
import { Section } from './Section';
import { SettingRow } from './SettingRow';

const PAGES = [...LEGAL_PAGES, SUPPORT_PAGE].filter(({ url }) => url);

export function AboutSection() {
  return (
    <Section title="About">
      <SettingRow icon="shield-checkmark-outline" title="Privacy" detail={PRIVACY_STATEMENT} />
      {PAGES.map(({ label, url }) => (
        <SettingRow
          key={label}
          role="link"
          icon="open-outline"
          title={label}
          onPress={() => openExternalLink(url)}
        />
      ))}
    </Section>
  );
}
