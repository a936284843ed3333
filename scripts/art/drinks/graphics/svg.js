// A drawing is a tree of elements. Children may be nested arrays, and falsy children are skipped.
// An attribute whose value is an element (gradient, clip path, filter) is hoisted into <defs>.

export const CANVAS_SIZE = 1000;

const PRESENTATION_ATTRIBUTE = /^(fill|stroke|stop|clip|flood|color)[A-Z]/;

export function createElement(tag, attributes, children = []) {
  return { tag, attributes, children };
}

export function formatNumber(value) {
  if (!Number.isFinite(value)) throw new Error(`Expected a finite number, received ${value}.`);
  return String(Math.round(value * 100) / 100);
}

function formatAttributeName(name) {
  return PRESENTATION_ATTRIBUTE.test(name)
    ? name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
    : name;
}

export function serialiseDocument(drawing) {
  const definitions = new Map();

  function serialiseValue(value) {
    if (typeof value === 'string') return value;
    if (typeof value === 'number') return formatNumber(value);
    const markup = serialiseNode(value);
    if (!definitions.has(markup)) definitions.set(markup, `def${definitions.size}`);
    return `url(#${definitions.get(markup)})`;
  }

  function serialiseNode(node) {
    if (!node) return '';
    if (Array.isArray(node)) return node.map(serialiseNode).join('');
    const attributes = Object.entries(node.attributes)
      .map(([name, value]) => `${formatAttributeName(name)}="${serialiseValue(value)}"`)
      .join(' ');
    return `<${node.tag} ${attributes}>${serialiseNode(node.children)}</${node.tag}>`;
  }

  const body = serialiseNode(drawing);
  const defs = [...definitions].map(([markup, id]) => markup.replace(' ', ` id="${id}" `)).join('');
  const viewBox = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>${defs}</defs>${body}</svg>`;
}
