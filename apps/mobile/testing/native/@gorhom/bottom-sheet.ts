// A real sheet opens and closes by measuring and animating, which needs a screen.
module.exports = { ...require('@gorhom/bottom-sheet/mock'), __esModule: true };
