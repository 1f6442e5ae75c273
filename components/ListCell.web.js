// The frame of a recycled list's row. A browser's keyboard and screen reader follow the page's
// order, so a reused row is moved to its place in it.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

function putInOrder(cell, index) {
  cell.dataset.index = index;
  const next = [...cell.parentNode.children].find((each) => Number(each.dataset.index) > index);
  if (cell.nextSibling === (next ?? null)) return;
  const focused = document.activeElement;
  cell.parentNode.insertBefore(cell, next ?? null);
  if (cell.contains(focused)) focused.focus({ preventScroll: true });
}

export function ListCell({ index, ref, ...props }) {
  const cell = useRef(null);
  useImperativeHandle(ref, () => cell.current, []);
  useLayoutEffect(() => putInOrder(cell.current, index), [index]);
  return <View ref={cell} {...props} />;
}
