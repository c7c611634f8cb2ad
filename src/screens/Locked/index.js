// What the Generate and Archive tabs show without Pro.
import { Page, PageBody } from '../../components/Page';
import { currentSpecimen, useGenerator } from '../../stores/generator';
import { LockedSwatch } from './components/LockedSwatch';
import { UnlockPrompt } from './components/UnlockPrompt';

export function LockedGenerateScreen() {
  return <LockedSwatch hex={useGenerator(currentSpecimen).hex} />;
}

export function LockedArchiveScreen() {
  return (
    <Page title="Archive">
      <PageBody>
        <UnlockPrompt
          testID="unlock-archive"
          title="The archive needs Pro"
          message="Anything you have saved is kept."
        />
      </PageBody>
    </Page>
  );
}
