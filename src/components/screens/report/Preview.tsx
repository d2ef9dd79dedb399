import { WebView } from 'react-native-webview';
import { box } from '../../ui/theme';

const ANY_ORIGIN = ['*'];

/** Android's web view cannot show a PDF, so this shows the page that the PDF is made from. */
export function Preview({ html }: { html: string }) {
  return (
    <WebView
      aria-label="Report preview"
      source={{ html }}
      javaScriptEnabled={false}
      allowFileAccess={false}
      setDisplayZoomControls={false}
      dataDetectorTypes={['none']}
      // An address outside the list would open in the system browser. Inside it, the handler can refuse it.
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      style={box.fill}
    />
  );
}
