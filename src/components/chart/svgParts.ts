export { G, Path, Text } from 'react-native-svg';
