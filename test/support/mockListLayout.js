// Jest performs no layout, so FlashList mounts every row. With these sizes it virtualizes as on a phone.

const VIEWPORT = { x: 0, y: 0, width: 400, height: 900 };

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => VIEWPORT,
  measureFirstChildLayout: () => VIEWPORT,
  measureItemLayout: () => ({ ...VIEWPORT, height: 100 }),
};
