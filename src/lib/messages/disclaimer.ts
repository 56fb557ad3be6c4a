/** Printed in the footer of every PDF page. */
export const DISCLAIMER =
  'Layout aid only, not stamped construction drawings. Verify all measurements on site and against the code edition your jurisdiction has adopted.';
