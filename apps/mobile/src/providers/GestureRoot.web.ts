// The web needs no root view, and pages without gestures are spared the library.
export { Fragment as GestureRoot } from "react";
