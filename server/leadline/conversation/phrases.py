"""Everything that the agent says in its own words."""

import re
from enum import Enum, unique

SENTENCE_BOUNDARY = re.compile(r"(?<=[.?!])(?<!\b[A-Z][rst]\.)(?<!\bMrs\.)(?<!\b[A-Z]\.)\s+")


def split_sentences(text: str) -> list[str]:
    return [sentence for sentence in SENTENCE_BOUNDARY.split(" ".join(text.split())) if sentence]


@unique
class Phrase(Enum):
    """Each value lists variants, used in turn so that a call does not repeat itself."""

    # Opening
    RECORDING_NOTICE = ("This call is recorded.",)
    OPT_OUT_NOTICE = ("You can say “stop calling” or press 9 at any time to opt out.",)
    SCREENING_REPLY = (
        "This is {agent}, an AI assistant for {business}, following up on an enquiry."
        " This call is recorded.",
    )
    ASK_GOOD_TIME = (
        "Is now a good time for a quick chat?",
        "Do you have a minute now?",
        "Is it okay if we carry on?",
    )
    CHECK_WILLINGNESS = ("Before I go on, are you happy to continue?",)
    ASK_HOW_TO_HELP = ("How can I help?", "What can I do for you?", "What would you like to know?")
    ASK_MORE_QUESTIONS = (
        "Is there anything else you'd like to know?",
        "Any other questions?",
        "Anything else I can tell you?",
    )
    GO_AHEAD = ("Of course, go ahead.", "Sure, what is it?", "I'm listening.")

    # Acknowledgements and repair
    ACKNOWLEDGE = ("Got it.", "Thanks.", "Okay.", "Understood.", "Thank you.", "All right.")
    ACKNOWLEDGE_SEVERAL = ("Thanks, that's helpful.", "Good, I've noted all of that.")
    ACKNOWLEDGE_CORRECTION = ("Okay, I've updated that.", "No problem, I've changed that.")
    ACKNOWLEDGE_REMARK = ("Thanks for letting me know.", "I see.", "I've made a note of that.")
    ACKNOWLEDGE_OBJECTION = ("I understand.", "That's a fair point.", "I hear you.")
    AGREE = ("Great.", "Perfect.", "Excellent.")
    COMPLY = ("Certainly.", "Happy to.")
    NO_PROBLEM = ("No problem.", "That's fine.", "Not to worry.")
    NOT_UNDERSTOOD = ("Sorry, I didn't catch that.", "Sorry, I missed that.", "I didn't follow.")
    REPEAT = ("Of course.", "Sure, here it is again.", "Once more.")
    HOLD = ("Take your time.", "No rush.", "I'll wait.")
    # Not "Are you still there?": a "yes" to that would be taken as the answer to the prompt.
    SILENCE = ("I didn't hear a reply.", "Sorry, nothing came through.")
    LONG_SILENCE = ("I can't hear anything on my end.",)
    KEYPAD_HELP = ("You can press 1 for yes, 2 for no, 0 for a person, or 9 to stop our calls.",)

    # Questionnaire
    INTRODUCE_QUESTIONS = ("I have a few quick questions.",)
    INTRODUCE_QUESTION = ("I have just one question.",)
    LAST_QUESTION = ("Last one.",)
    RESUME_QUESTION = ("Back to my question.", "Now, where were we?", "Let me ask again.")
    CLARIFY_YES_NO = ("Sorry, is that a yes or a no?", "Would you say yes or no?")
    ASK_YES_OR_NO = ("A simple yes or no is fine.", "Just a yes or no will do.")
    CLARIFY_NUMBER = ("Could you give me a rough number?", "Roughly what number would that be?")
    CLARIFY_TEXT = ("Could you tell me a little more?", "Could you say a bit more about that?")
    ASK_BEST_GUESS = ("What would your best guess be?", "If you had to guess, what would you say?")
    EXPLAIN_REQUIRED = (
        "I understand. It helps the team prepare, but you can say “skip” if you prefer.",
        "That's fair. This one matters to the team, though we can skip it.",
    )
    SKIP_QUESTION = ("No problem, we can skip that.", "That's okay.", "Let's leave that one.")
    QUESTIONNAIRE_DONE = ("That's all I needed, and I'll pass it on to the team.",)

    # Caller details
    ASK_NAME = ("May I have your name?", "Who am I speaking with?", "What should I call you?")
    THANK_BY_NAME = ("Thanks, {name}.",)
    ASK_PHONE = (
        "What's the best number to reach you on?",
        "Could you say the full number, or type it on your keypad?",
    )
    EXPLAIN_PHONE = ("Your number is hidden, and I need one for that.",)
    ASK_PHONE_TO_BLOCK = (
        "Your number is hidden. Which number should we stop calling?",
        "I need the number in order to block it. What is it?",
    )
    ASK_REMAINING_DIGITS = ("Go on.", "And the rest?")
    CONFIRM_PHONE = ("I have {digits}. Is that right?", "That's {digits}. Correct?")
    NO_PHONE = ("I can't arrange that without a number, but you're welcome to call us again.",)

    # Knowledge
    UNKNOWN_ANSWER = (
        "I don't know that one, so I've noted it for the team.",
        "I don't have that information, but I'll pass the question on.",
        "That's one for the team, and I've written it down.",
    )
    PARTLY_UNKNOWN = (
        "I don't know about the rest, so I've noted it for the team.",
        "The other part is one for the team.",
    )
    OFFER_PERSON = ("Would you like to speak to a person about it?", "Shall I get someone for you?")

    # Questions about the call itself
    ADMIT_AI = (
        "I'm an AI assistant, not a person. You can ask for a person at any time.",
        "I'm an AI, working for {business}.",
    )
    IDENTIFY = ("I'm {agent}, the AI assistant for {business}.", "This is {agent} at {business}.")
    EXPLAIN_CALL = (
        "We received your details as an enquiry, so I'm following up for {business}.",
        "I'm calling about your enquiry to {business}.",
    )
    EXPLAIN_DURATION = ("It only takes a couple of minutes.", "We're nearly there.")
    EXPLAIN_PURPOSE = ("It helps the team work out what would suit you.", "It's only for the team.")
    EXCUSE_QUESTION = ("Sorry, I don't have that in front of me.", "Apologies for asking again.")
    EXPLAIN_QUOTE = ("The team needs a few details to price it.",)
    EXPLAIN_MEETING = (
        "It's a 30-minute meeting with someone from our team, to go over what you need.",
        "You'd have half an hour with one of our team.",
    )
    EXPLAIN_TIME_ZONE = ("I give all times in {zone}.",)
    ADOPT_TIME_ZONE = ("I'll use {zone}.",)
    EXPLAIN_RECORDING = ("Yes, it's recorded. I can turn that off if you like.",)
    EXPLAIN_SENDING = ("I can't send anything myself, but I've noted that for the team.",)
    PASS_ON_REQUEST = ("I'll pass that on to the team.",)
    CONFIRM_PRESENCE = ("Yes, I'm here.", "I can hear you.")
    SMALL_TALK = ("I'm doing well, thanks for asking.", "All good here, thank you.")
    RECORDING_DISCARDED = (
        "Understood. I've stopped the recording, and it won't be kept.",
        "The recording is off.",
    )
    REFUSE_PAYMENT = (
        "I can't take payment details, so please don't share them on this call.",
        "Please keep those details to yourself, as I can't take payments.",
    )

    # Booking
    OFFER_MEETING = (
        "Would you like to book a 30-minute meeting with our team?",
        "Shall I find you a time to meet the team?",
        "Would you like me to set up a meeting?",
    )
    OFFER_MEETING_INSTEAD = ("I can book you a meeting instead.",)
    OFFER_TWO_SLOTS = (
        "I have {first}, or {second}. Which suits you?",
        "How about {first}, or {second}?",
        "Would you prefer {first}, or {second}?",
    )
    CONFIRM_SLOT = (
        "That's {time}. Shall I book it?",
        "I can do {time}. Shall I book that?",
        "So, {time}. Is that right?",
    )
    ASK_TIME_PREFERENCE = (
        "What day and time would suit you?",
        "When would work better?",
        "Is there a day that's good for you?",
    )
    PREFERENCE_UNAVAILABLE = ("I don't have anything free then.", "That isn't available, sorry.")
    SLOT_TAKEN = ("I'm sorry, that time was just taken.", "Sorry, that one has gone too.")
    NO_SLOTS = ("I can't find a time that works just now.",)
    BOOKED = ("You're booked for {time}. A confirmation is on its way.",)
    BOOKED_WITH = ("You're booked with {name} for {time}. A confirmation is on its way.",)
    OFFER_MOVE = ("You already have a meeting, but I can move it.",)
    MOVED = ("Done, I've moved it to {time}.",)
    RECALL_MEETING = ("Your meeting is {time}.", "We have you down for {time}.")
    MEETING_CANCELLED = ("Okay, I've cancelled that meeting.",)

    # Transfer and callback
    TRANSFER_ON_REQUEST = ("Of course. I'll connect you now.", "I'll try them again now.")
    TRANSFER_BY_RULE = ("A colleague can take it from here. I'll connect you now.",)
    TROUBLE_UNDERSTANDING = ("I'm sorry, I'm having trouble understanding.",)
    NOBODY_AVAILABLE = (
        "I'm sorry, nobody on the team is free to talk right now.",
        "There's still nobody free, I'm afraid.",
    )
    TRANSFER_FAILED = ("I'm sorry, I couldn't reach anyone.", "Sorry, there was still no answer.")
    OFFER_CALLBACK = (
        "Would you like someone from the team to call you back?",
        "Shall I ask the team to call you?",
    )
    ASK_CALLBACK_TIME = (
        "When would be a better time to call?",
        "What day and time should we call?",
    )
    CALLBACK_AT = ("We'll call you back {time}.",)
    CALLBACK_AT_NEAREST = ("The closest I can arrange is {time}, so we'll call you then.",)
    CALLBACK_LATER = ("We'll try you another time.",)
    CALLBACK_BY_PERSON = ("I've asked the team to call you back.",)

    # Closing
    ASK_ANYTHING_ELSE = (
        "Is there anything else I can help with?",
        "Anything else?",
        "Was there anything more?",
    )
    CONFIRM_OPT_OUT = (
        "Just to check, would you like us to stop calling you?",
        "Should we stop calling this number?",
    )
    CONFIRM_WRONG_NUMBER = ("Sorry, have I reached the wrong number?", "Is this a wrong number?")
    CONDOLENCE = ("I'm very sorry for your loss. We won't call this number again. Goodbye.",)
    OPTED_OUT = ("Understood. We won't call you again. Goodbye.",)
    WRONG_NUMBER = ("I'm sorry for the mix-up. We won't call this number again. Goodbye.",)
    NOT_INTERESTED = ("I understand. Thanks for your time. Goodbye.",)
    GOODBYE = ("Thanks for your time. Goodbye.",)
    GOODBYE_INBOUND = ("Thanks for calling. Goodbye.",)
    SILENCE_GOODBYE = ("I can't hear you, so I'll end the call here. Goodbye.",)
    LIMIT_REACHED = ("I'm sorry, I have to end the call here. I'll pass on what you've told me.",)
    SPEECH_FAULT = ("I'm sorry, I'm having a technical problem.",)
    CALL_AGAIN = ("Please call us again in a little while.",)
