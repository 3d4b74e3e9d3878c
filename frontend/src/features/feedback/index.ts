export { ContactForm } from './components/ContactForm';
export { ContactRow } from './components/ContactRow';
export { MessageHistory } from './components/MessageHistory';
export { useFeedbackQueue } from './hooks/use-feedback-queue';
export { sendQueuedMessages } from './services/feedback-delivery';
export { loadFeedbackMessages } from './services/feedback-repository';
