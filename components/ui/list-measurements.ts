// The web build gives this to FlashList in place of its own module: see metro.config.js.
// A page behind another is `display: none`, where every row measures 0. FlashList would then draw
// all its rows, fetch every further page, and lose its place.
import * as flashList from '@shopify/flash-list/dist/recyclerview/utils/measureLayout.web';

type Layout = ReturnType<typeof flashList.measureParentSize>;

const isHidden = (element: Element): boolean => element.getClientRects().length === 0;

function keptWhileHidden<Rest extends unknown[]>(
  measure: (element: Element, ...rest: Rest) => Layout,
): typeof measure {
  const lastSeen = new WeakMap<Element, Layout>();
  return (element, ...rest) => {
    const layout = (isHidden(element) && lastSeen.get(element)) || measure(element, ...rest);
    lastSeen.set(element, layout);
    return layout;
  };
}

export const { areDimensionsEqual, areDimensionsNotEqual, roundOffPixel } = flashList;
export const measureParentSize = keptWhileHidden(flashList.measureParentSize);
export const measureFirstChildLayout = keptWhileHidden(flashList.measureFirstChildLayout);

export function measureItemLayout(item: Element, known: Layout | undefined): Layout {
  return known && isHidden(item) ? { ...known, x: 0, y: 0 } : flashList.measureItemLayout(item, known);
}
