import { createContext, useContext } from 'react';
import { AppText } from '../../../components/AppText';

/** False inside the poster, whose image must not depend on the system font scale. */
export const FontScalingContext = createContext(true);

/** The text of the podium and the table, which Results and the poster share. */
export function ResultText(props) {
  return <AppText allowFontScaling={useContext(FontScalingContext)} {...props} />;
}
