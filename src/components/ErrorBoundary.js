import { Component } from 'react';
import ErrorView from './ErrorView.js';

/** Catches a render error. Its button remounts `children`, which restarts navigation at Scans. */
export default class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) return this.props.children;
        return (
            <ErrorView
                title="Something went wrong"
                message="Your saved scans are still on this phone."
                actionLabel="Back to Scans"
                onAction={() => this.setState({ hasError: false })}
            />
        );
    }
}
