import { StyleSheet } from 'react-native';

// These read `toJSON()`, the native views alone, which is far cheaper than the testing library's role queries.

const childrenOf = (view) => (view.children ?? []).filter((child) => typeof child !== 'string');

const isHidden = ({ props }) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  StyleSheet.flatten(props.style)?.display === 'none';

function flatten(view, found = []) {
  if (isHidden(view)) return found;
  found.push(view);
  for (const child of childrenOf(view)) flatten(child, found);
  return found;
}

/** What a finger or a screen reader can reach: the screen in front, or the sheet that covers it. */
export const viewsInReach = (tree) => [tree.toJSON() ?? []].flat().flatMap((root) => flatten(root));

const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

function textOf(view) {
  const parts = (view.children ?? []).map((child) => {
    if (typeof child === 'string') return child;
    return isHidden(child) ? '' : (labelOf(child) ?? textOf(child));
  });
  return parts.join(view.type === 'Text' ? '' : ' ');
}

/** What a screen reader calls the view. */
export const nameOf = (view) => (labelOf(view) ?? textOf(view)).replace(/\s+/g, ' ').trim();

export const roleOf = ({ props }) => props.role ?? props.accessibilityRole;

export const hasWords = (view) => view.type === 'Text' || labelOf(view) || view.props.onResponderGrant;

export const isPressable = ({ props }) =>
  props.onPress || (props.onClick && props.onStartShouldSetResponder?.());

export const isField = ({ type, props }) => type === 'TextInput' && props.editable !== false;
