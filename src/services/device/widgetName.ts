/** Joins the widget's drawing to its entry in the native projects. */
export const WIDGET_NAME = 'NextRound';
