import { isHiddenFromAccessibility, screen } from '@testing-library/react-native/pure';

/** Native views whose role is implied by their type. */
const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCPicker', 'RNCAndroidDropdownPicker'];
const TEXT_TYPES = ['Text', 'TextInput'];

function getText(node): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** TextInput converts `aria-label`, which its mock does not. Switch and Picker ignore it on a phone. */
function getLabel({ type, props }): string | undefined {
  return props.accessibilityLabel ?? (type === 'TextInput' ? props['aria-label'] : undefined);
}

/** A screen reader announces an `accessible` view as one element, without its descendants. */
function isInsideImage({ parent }): boolean {
  if (!parent) return false;
  return (parent.props.accessible && parent.props.role === 'img') || isInsideImage(parent);
}

function findProblem(element): string | null {
  const { type, props, children } = element;
  if (!TEXT_TYPES.includes(type) && children.some((child) => typeof child === 'string')) {
    return 'has text outside a Text';
  }

  const isInput = INPUT_TYPES.includes(type);
  const pressHandler = type === 'Text' ? props.onPress : props.onClick;
  const isPressable = Boolean(pressHandler) && props.accessible !== false;
  if (!isInput && !isPressable) return null;

  const hasRole = isInput || Boolean(props.role ?? props.accessibilityRole);
  if (hasRole && getLabel(element)) return null;
  if (isHiddenFromAccessibility(element) || isInsideImage(element)) return null;
  return hasRole ? 'is a control with no label' : 'is a control with no role';
}

/** Throws when a rendered control has no role or label, or when text is rendered outside a Text. */
export function assertValidScreen(): void {
  if (screen.isDetached || screen.toJSON() === null) return;

  for (const element of screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')) {
    const problem = findProblem(element);
    if (problem) throw new Error(`<${element.type}> ${problem}: text="${getText(element)}"`);
  }
}
