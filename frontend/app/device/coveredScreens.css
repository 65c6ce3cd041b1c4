/*
 * React Navigation takes a covered screen out of the layout. Its list would then find that every row is 0 high,
 * draw them all, and lose its place. So the screen keeps its size, and is only made invisible.
 */
#root div[style*='display: none']:has(main) {
  display: flex !important;
  visibility: hidden;
}

/* Every element inherits `visibility`, and would be styled again each time its screen is covered or shown. */
@supports (content-visibility: hidden) {
  #root div[style*='display: none']:has(main) {
    content-visibility: hidden;
    visibility: inherit;
  }
}
