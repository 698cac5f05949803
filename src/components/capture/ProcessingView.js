import { StyleSheet, View } from 'react-native';
import { describeError } from '../../utilities/describeError.js';
import Button from '../Button.js';
import Header from '../Header.js';
import MessageView from '../MessageView.js';
import ReadingProgress from './ReadingProgress.js';

const RECOGNITION_FAILURE = {
    title: 'Couldn’t read this photo',
    message: 'It may work on a second try.',
};

/** Shows `reading`, the result of `usePageReading`. `onKeep` is optional. */
export default function ProcessingView({ title, image, reading, onCancel, onRetake, onKeep }) {
    const cancelButton = (
        <Button label={onKeep ? 'Discard scan' : 'Cancel'} variant="secondary" onPress={onCancel} />
    );
    return (
        <View style={styles.screen}>
            <Header title={title} />
            {(reading.status === 'reading' || reading.status === 'done') && (
                <ReadingProgress image={image} onCancel={onCancel} />
            )}
            {reading.status === 'noText' && (
                <MessageView
                    icon="text-box-search-outline"
                    title="No text found."
                    message="Try closer, straighter, brighter"
                >
                    <Button label="Retake" icon="camera-outline" onPress={onRetake} />
                    {cancelButton}
                </MessageView>
            )}
            {reading.status === 'failed' && (
                <MessageView {...describeError(reading.error, RECOGNITION_FAILURE)}>
                    <Button label="Retry" icon="refresh" onPress={reading.retry} />
                    {onKeep && (
                        <Button label="Keep for later" variant="secondary" onPress={onKeep} />
                    )}
                    {cancelButton}
                </MessageView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
