// Expo compiles `import.meta`, which PDFium's loader reads, to a global that only the page defines.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
