const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

// A ping must be answered within this time too, and on a slow line it waits behind a photo.
const SECONDS = 30;

/**
 * React Native sets no ping, so OkHttp keeps sending calls down an HTTP/2 connection that has died. This reaches API
 * calls alone: the socket has a ping of its own.
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'http-ping',
      comment: '    //',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      newSrc: [
        '    com.facebook.react.modules.network.NetworkingModule.setCustomClientBuilder { builder ->',
        `      builder.pingInterval(${SECONDS}, java.util.concurrent.TimeUnit.SECONDS)`,
        '    }',
      ].join('\n'),
    }).contents;
    return mod;
  });
