// Prints the pointer, the displays and the visible windows (front to back) as JSON.
// Every coordinate has its origin at the top left of the primary display.
ObjC.import('AppKit');
ObjC.import('CoreGraphics');

const frames = $.NSScreen.screens.js.map((screen) => screen.frame);
const pointer = $.NSEvent.mouseLocation;
// AppKit's y axis points up from the bottom of the primary display.
const flipY = (y) => frames[0].size.height - y;

const windowList = $.CGWindowListCopyWindowInfo($.kCGWindowListOptionOnScreenOnly, 0);

JSON.stringify({
  pointer: { x: pointer.x, y: flipY(pointer.y) },
  displays: frames.map(({ origin, size }) => ({
    x: origin.x,
    y: flipY(origin.y + size.height),
    width: size.width,
    height: size.height,
  })),
  windows: ObjC.deepUnwrap(ObjC.castRefToObject(windowList)).map((info) => ({
    processId: info.kCGWindowOwnerPID,
    layer: info.kCGWindowLayer,
    x: info.kCGWindowBounds.X,
    y: info.kCGWindowBounds.Y,
    width: info.kCGWindowBounds.Width,
    height: info.kCGWindowBounds.Height,
  })),
});
