# NOT YET RUN: no phone build exists. Expect to adjust selectors on the first run.
# It erases the app's data, and needs a release build on a phone set to English.
appId: app.anbai.diary
name: Main jobs
---
- launchApp:
    clearState: true

# Accept the notices.
- tapOn: Continue
- tapOn: I understand
- tapOn: Start my diary
- assertVisible: No entries for this day yet

# Log pain. The middle of the scale is 5.
- tapOn: 'Pain: add an entry'
- tapOn: Pain score.*
- tapOn: Save pain 5
- assertVisible: Pain 5 out of 10.*

# Fill in the day summary.
- scrollUntilVisible:
    element: Day summary.*
    centerElement: true
- tapOn: Day summary.*
- scrollUntilVisible:
    element: Good moments
    centerElement: true
- tapOn: Good moments
- inputText: Tea with a friend
- tapOn: Save

# Add an exercise and mark it done.
- openLink: anbai://exercise/edit
- tapOn: Name
- inputText: Heel raises
- tapOn: Instructions
- inputText: Lift both heels.
- tapOn: Save
- openLink: anbai://
- scrollUntilVisible:
    element: 'Mark done: Heel raises'
    centerElement: true
- tapOn: 'Mark done: Heel raises'
- assertVisible: .*Done at.*

# Save a question.
- openLink: anbai://questions
- tapOn: Add question
- tapOn: Your question
- inputText: Can I swim?
- tapOn: Save
- assertVisible: .*Can I swim.*

# The records survive a restart.
- launchApp
- assertVisible: Pain 5 out of 10.*

# Create the PDF. The share sheet shows its file name.
- tapOn: Report
- tapOn: Create PDF
- extendedWaitUntil:
    visible: Anbai-\d{4}.*
    timeout: 60000
