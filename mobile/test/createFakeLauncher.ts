const WIDGET_INFO = { widgetName: 'Headlines', widgetId: 1, width: 350, height: 180 };

/** Calls the app's components as the library does, and lists the library's own elements in drawing order. */
function listElements(node) {
  if (Array.isArray(node)) return node.flatMap(listElements);
  if (!node) return [];
  if (!node.type.convertProps) return listElements(node.type(node.props));
  return [node.props, ...listElements(node.props.children)];
}

function describeWidget({ light, dark }) {
  const elements = listElements(light);
  return {
    texts: elements.flatMap(({ text }) => text ?? []),
    rows: elements
      .filter(({ clickAction }) => clickAction === 'OPEN_URI')
      .map(({ accessibilityLabel, clickActionData }) => ({ label: accessibilityLabel, url: clickActionData.uri })),
    backgroundColors: [light, dark].map((tree) => listElements(tree)[0].style.backgroundColor),
  };
}

/** Stands in for the Android launcher. `sendAction` resolves to what `taskHandler` drew, oldest first. */
export function createFakeLauncher(taskHandler) {
  return {
    async sendAction(widgetAction, size = {}) {
      const frames = [];
      const renderWidget = (widget) => frames.push(describeWidget(widget));
      await taskHandler({ widgetAction, widgetInfo: { ...WIDGET_INFO, ...size }, renderWidget });
      return frames;
    },
  };
}
