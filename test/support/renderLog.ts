// Observes commits through the hook that React offers to its developer tools. React reads the hook
// as it loads, so a test file must import this module before any other.

// React sets this flag on a fiber whose component function ran.
const PERFORMED_WORK_FLAG = 1;

const TAB_SCREEN_PATTERN = /^(Map|Overhead|Incidents|Space|Settings)Screen$/;

let activeLog;

function getComponentName({ type }) {
  const component = typeof type === "function" ? type : type?.render;
  return component && (type.displayName ?? component.name);
}

function visitFiber(fiber, tabName, hasParentRendered) {
  const name = getComponentName(fiber);
  const isComponent = name !== undefined;
  const hasRendered = isComponent ? (fiber.flags & PERFORMED_WORK_FLAG) !== 0 : hasParentRendered;
  const ownTabName = TAB_SCREEN_PATTERN.exec(name)?.[1] ?? tabName;
  if (isComponent && hasRendered) {
    activeLog.push({
      name,
      tabName: ownTabName,
      props: fiber.memoizedProps,
      isOrigin: !hasParentRendered,
    });
  }
  // React reuses the children of a subtree that it skipped.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) {
    visitFiber(child, ownTabName, hasRendered);
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) => activeLog && visitFiber(root.current, undefined, false),
};

/**
 * Returns each render during `action` as `{ name, tabName, props, isOrigin }`.
 * An origin rendered because of its own state, and the others because their parent did.
 */
export async function recordRenders(action) {
  const log = [];
  activeLog = log;
  try {
    await action();
  } finally {
    activeLog = undefined;
  }
  return log;
}
