import { Fragment, use, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SPOKEN_ON_WEB } from '../../services/speech';
import { CODE_IDS } from '../../utils/color/forms';
import { CodeRow } from './CodeRow';
import { ContrastBlock } from './ContrastBlock';
import { CopyTarget } from './CopyTarget';
import { FormsDialog } from './FormsDialog';
import { GradesDialog } from './GradesDialog';
import { InkedText, Rule } from './Inked';
import { ShownColor } from './shown';
import { styles } from './styles';

const ROOMY = { width: 360, height: 700 };

const nameOf = (color) => color.name;

function Name({ style }) {
  return (
    <InkedText testID="color-name" maxFontSizeMultiplier={1.3} style={style} {...SPOKEN_ON_WEB}>
      {use(ShownColor).color.name}
    </InkedText>
  );
}

/** The name, the code rows and the contrast block, with the dialogs that they open. */
export function Details() {
  const [openCode, setOpenCode] = useState(null);
  const [isExplaining, setIsExplaining] = useState(false);
  const { width, height } = useWindowDimensions();
  const isRoomy = width >= ROOMY.width && height >= ROOMY.height;
  return (
    <>
      <CopyTarget testID="copy-name" name="name" write={nameOf} style={styles.nameTarget}>
        <Name style={[styles.name, isRoomy && styles.roomyName]} />
      </CopyTarget>
      {CODE_IDS.map((code) => (
        <Fragment key={code}>
          <Rule />
          <CodeRow code={code} isRoomy={isRoomy} onOpenForms={() => setOpenCode(code)} />
        </Fragment>
      ))}
      <Rule />
      <ContrastBlock isRoomy={isRoomy} onPress={() => setIsExplaining(true)} />
      {openCode && <FormsDialog code={openCode} onClose={() => setOpenCode(null)} />}
      {isExplaining && <GradesDialog onClose={() => setIsExplaining(false)} />}
    </>
  );
}
