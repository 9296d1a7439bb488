<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Reelcove preview</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            * {
                scrollbar-width: none;
            }
            input {
                outline: none;
            }
            /* A covered screen keeps its layout, as on a phone. FlashList would otherwise measure
               each row as empty and mount all of them. */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
            /* On a phone, textAlign "left" is the start of the layout direction. */
            [dir='ltr'] {
                --text-start: left;
            }
            [dir='rtl'] {
                --text-start: right;
            }
            :is(div, h1)[dir='auto'][style*='text-align: left'] {
                text-align: var(--text-start) !important;
            }
            /* As on iOS, a transparent view takes no touches. A swipe row has one over its actions. */
            div[style*='inset: 0px'][style*='opacity: 0;'] {
                pointer-events: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
