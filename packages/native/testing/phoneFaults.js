import { StyleSheet } from 'react-native';
import { FONT_LINE } from '../config/theme';

const isText = (child) => typeof child === 'string';

// What looks right in a browser, and goes wrong on a phone.
const FAULTS = {
  'text outside a Text is not drawn': ({ type, children }) =>
    type !== 'Text' && children?.some(isText),
  'iOS cuts the top off a short line: use tightLine': ({ type, props }) => {
    if (type !== 'Text') return false;
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    return lineHeight < fontSize * FONT_LINE;
  },
  'VoiceOver skips a picture that is not `accessible`': ({ props }) =>
    props.role === 'img' && !props.accessible,
  'phones take only whole numbers for a slider': ({ props }) =>
    ['min', 'now', 'max'].some((name) => props[`aria-value${name}`] % 1),
};

/** A sentence for each fault in a rendered tree, as `screen.toJSON` gives it. */
export const phoneFaultsIn = (tree) =>
  [tree]
    .flat()
    .filter((node) => node && !isText(node))
    .flatMap((node) => {
      const name = node.props['aria-label'] ?? node.children?.find(isText);
      return Object.entries(FAULTS)
        .filter(([, isFound]) => isFound(node))
        .map(([fault]) => `“${name}”: ${fault}`)
        .concat(phoneFaultsIn(node.children));
    });
