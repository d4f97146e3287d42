/* React Native's defaults. `:where` lets any class of Tailwind's win. */
:where(.box) {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}
:where(button.box) {
  touch-action: manipulation;
}
:where(.words, .inner-words) {
  position: relative;
  display: inline;
  overflow-wrap: break-word;
}
:where(.words) {
  font: 14px sans-serif;
  text-align: start;
  white-space: pre-wrap;
}
:where(.one-line) {
  max-width: 100%;
  overflow: hidden;
  overflow-wrap: normal;
  text-overflow: ellipsis;
  white-space: nowrap;
}
:where(.some-lines) {
  display: -webkit-box;
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
  -webkit-box-orient: vertical;
}
