import { Page, PageBody } from '../../components/Page';
import { testStore } from '../../stores/purchasing';
import { AboutSection } from './components/AboutSection';
import { PreferencesSection } from './components/PreferencesSection';
import { ProSection } from './components/ProSection';
import { TestStoreSection } from './components/TestStoreSection';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <PageBody>
        <ProSection />
        <PreferencesSection />
        <AboutSection />
        {testStore && <TestStoreSection testStore={testStore} />}
      </PageBody>
    </Page>
  );
}
