import { createContext, useContext, useEffect, useRef } from 'react';

const MARGIN_ABOVE = 56;

/** The scroll view around a field, and the view inside it that positions are measured against. */
export const FieldScroller = createContext(null);

const fieldsInError = new Set();

/** Gives the ref for a field's frame, which `revealFirstError` can then find while it shows an error. */
export function useErrorAnchor(error) {
  const anchor = useRef(null);
  const { scroll, content } = useContext(FieldScroller) ?? {};

  useEffect(() => {
    if (!error) return undefined;
    const field = { anchor, scroll, content };
    fieldsInError.add(field);
    return () => fieldsInError.delete(field);
  }, [error, scroll, content]);

  return anchor;
}

const locate = ({ anchor, scroll, content }) =>
  new Promise((resolve) =>
    anchor.current.measureLayout(content.current, (_left, top) => resolve({ scroll, top })),
  );

/** Scrolls to the topmost field that shows an error. Returns whether any does. */
export function revealFirstError() {
  const scrollable = [...fieldsInError].filter((field) => field.scroll);
  Promise.all(scrollable.map(locate)).then((places) => {
    const [first] = places.sort((a, b) => a.top - b.top);
    first?.scroll.current?.scrollTo({ y: Math.max(0, first.top - MARGIN_ABOVE) });
  });
  return fieldsInError.size > 0;
}
