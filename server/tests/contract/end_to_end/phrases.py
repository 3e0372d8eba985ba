from enum import StrEnum


class Phrase(StrEnum):
    """Everything that people say in these tests, and so the recogniser's language model."""

    HELLO = "hello"
    GOOD_TIME = "yes now is fine"
    OWN_HOME = "yes i do"
    MONTHLY_BILL = "about two hundred dollars"
    AGREE = "yes please"
    FIRST_SLOT = "the first one"
    DECLINE = "no thank you"
    ASK_FOR_PERSON = "i want to speak to a person"
    ASK_FOR_CALLBACK = "please call me back tomorrow"
    INTERRUPT = "wait a moment who is this"
    VOICEMAIL = "please leave a message after the tone"
    REPRESENTATIVE_GREETING = "good morning this is the sales team"
