/** What react-native-pdf's drawing thread throws when its document is closed under it. */
const rendererFailure = {
  thread: 'PDF renderer',
  exceptions: ['IllegalStateException', 'NullPointerException'],
};

const HANDLER = `
    val nextHandler = Thread.getDefaultUncaughtExceptionHandler()
    Thread.setDefaultUncaughtExceptionHandler { thread, error ->
      val closed = ${rendererFailure.exceptions.map((name) => `error is ${name}`).join(' || ')}
      if (thread.name != "${rendererFailure.thread}" || !closed) nextHandler?.uncaughtException(thread, error)
    }`;

/**
 * On Android, a PDF view that leaves the window closes its document without waiting for the thread
 * that draws it. That thread then throws, which ends the app, and nothing tells when it is idle.
 * It is being stopped anyway, and a view that returns starts another, so here it just ends.
 */
module.exports = function withSafePdfClose(config) {
  const { CodeGenerator, withMainApplication } = require('expo/config-plugins');
  return withMainApplication(config, (project) => {
    project.modResults.contents = CodeGenerator.mergeContents({
      src: project.modResults.contents,
      newSrc: HANDLER,
      tag: 'safe-pdf-close',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return project;
  });
};

module.exports.rendererFailure = rendererFailure;
